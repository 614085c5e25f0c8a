export type Progress = { readonly completedCount: number; readonly totalCount: number };

export type ProgressListener = (progress: Progress) => void;
