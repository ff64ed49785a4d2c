export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const types = { csv: 'csv', xlsx: 'xlsx', plainText: 'plainText' };

export const isErrorWithCode = (error: object) => 'code' in error;

/** The user cancels, unless a test calls `pick.mockResolvedValueOnce([file])`. */
export const pick = jest.fn(async (): Promise<object[]> => {
  throw Object.assign(new Error('user canceled'), {
    code: errorCodes.OPERATION_CANCELED,
  });
});
