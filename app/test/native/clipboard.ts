export const clipboard = { text: '' };

export default {
  setString: (text: string) => void (clipboard.text = text),
  getString: async () => clipboard.text,
};
