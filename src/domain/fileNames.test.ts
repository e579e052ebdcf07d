import { createExportFileName } from './fileNames';

test.each([
  ['keeps spaces and accents', 'Garden Rosé 2026', 'Garden Rosé 2026.csv'],
  ['removes directory separators', '../../Merlot\\Syrah', 'Merlot Syrah.csv'],
  ['removes characters that file systems forbid', 'Red: "best?" <1>|*', 'Red best 1.csv'],
  ['removes characters that URIs reserve', 'Batch #3 100%', 'Batch 3 100.csv'],
  ['removes line breaks', 'Old\r\nVine', 'Old Vine.csv'],
  ['removes leading and trailing dots', '.hidden...', 'hidden.csv'],
  ['prefixes a Windows device name', 'Con', '_Con.csv'],
  ['uses the default name when no character remains', ' /// ', 'Demijohn.csv'],
])('%s', (_description, title, expectedName) => {
  expect(createExportFileName(title, 'csv')).toBe(expectedName);
});

test('truncates a long title between code points', () => {
  expect(createExportFileName('🍇'.repeat(100), 'pdf')).toBe(`${'🍇'.repeat(60)}.pdf`);
});
