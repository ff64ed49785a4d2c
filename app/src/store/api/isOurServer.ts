import axios from 'axios';

/** Asked before a password goes to an address for the first time. It sends no credentials. */
export const isOurServer = (serverUrl: string): Promise<boolean> =>
  axios
    .get<{ info?: { title?: string } }>(`${serverUrl}/openapi.json`, {
      timeout: 10_000,
    })
    .then(({ data }) => !!data.info?.title?.includes('Gear Tracker'))
    .catch(() => false);
