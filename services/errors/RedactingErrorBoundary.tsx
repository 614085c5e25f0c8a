import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { redactError } from './redactError';

type State = { hasError: boolean; redactedError: unknown };

/**
 * Rethrows the errors of its children in redacted form. Place it directly inside an error boundary.
 *
 * React passes each error that a boundary handles to React Native's log, bypassing the global error
 * handler. A boundary that throws is never committed, so only the rethrown error is logged.
 */
export class RedactingErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false, redactedError: null };

  static getDerivedStateFromError(error: unknown): State {
    return { hasError: true, redactedError: redactError(error) };
  }

  render(): ReactNode {
    if (this.state.hasError) throw this.state.redactedError;
    return this.props.children;
  }
}
