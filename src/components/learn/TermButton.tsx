import type { FieldTermId } from '../../domain/contentIds';
export const TermButton: (props: { termId: FieldTermId }) => null = () => null;
