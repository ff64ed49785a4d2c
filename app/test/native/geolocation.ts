type Status = 'granted' | 'denied' | 'not-determined';

export const gps = {
  status: 'not-determined' as Status,
  /** What the user says when asked. */
  answer: 'granted' as Status,
  prompts: 0,
  /** Null: no signal. */
  coords: null as { latitude: number; longitude: number } | null,
};

export default {
  async requestAuthorization() {
    if (gps.status === 'not-determined') {
      gps.prompts += 1;
      gps.status = gps.answer;
    }
    return gps.status;
  },
  getCurrentPosition(onFix: (fix: object) => void) {
    if (gps.coords) onFix({ coords: gps.coords, timestamp: Date.now() });
  },
};
