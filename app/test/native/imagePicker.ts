// The user cancels, unless a test calls `mockResolvedValueOnce({ assets })`.
const cancel = async (): Promise<object> => ({ didCancel: true });

export const launchCamera = jest.fn(cancel);
export const launchImageLibrary = jest.fn(cancel);
