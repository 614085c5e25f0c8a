import {
  buildBackupFile,
  getSealedContent,
  validateBackupHeader,
} from '@/domain/backup/backupFile';

test('puts the signature and the format version before the sealed content', () => {
  const file = buildBackupFile(Buffer.from('sealed'));

  expect(Buffer.from(file).toString()).toBe('PORCHLIGHT\x01sealed');
});

test('returns the bytes after the header as the sealed content', () => {
  const content = getSealedContent(Buffer.from('PORCHLIGHT\x01sealed'));

  expect(Buffer.from(content).toString()).toBe('sealed');
});

test.each([
  ['PORCHLIGHT\x01', null],
  ['PORCHLIGHT\x02', 'newer-format'],
  ['PORCHLIGHT\x00', 'wrong-key-or-damaged'],
  ['PORCHLIGHT', 'wrong-key-or-damaged'],
  ['porchlight\x01', 'not-a-backup'],
  ['', 'not-a-backup'],
])('validates the header %j as %s', (header, expectedError) => {
  expect(validateBackupHeader(Buffer.from(header))).toBe(expectedError);
});
