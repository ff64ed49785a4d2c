import { upload } from '../photos';

export const seed = async admin => ({
  ids: { media: (await upload(admin)).body.key },
});
