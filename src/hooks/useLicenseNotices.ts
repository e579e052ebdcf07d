import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export interface LicenseNotice {
  name: string;
  kind: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** Loads the output of `scripts/collectLicenses.mjs` on first use. */
export function useLicenseNotices(): UseQueryResult<LicenseNotice[]> {
  return useQuery({
    queryKey: ['licenseNotices'],
    queryFn: async () => {
      const { notices, paragraphs } = (await import('../data/licenseNotices.json')).default;
      return notices.map(({ paragraphIndexes, ...notice }) => ({
        ...notice,
        text: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
      }));
    },
  });
}
