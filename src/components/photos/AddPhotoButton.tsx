export const AddPhotoButton: (props: { batchId: string }) => null = () => null;
