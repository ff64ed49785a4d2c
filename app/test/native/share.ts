export default {
  open: jest.fn(async (_options: any) => ({ success: true, message: '' })),
};
