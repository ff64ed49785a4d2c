type Listener = (state: { isConnected: boolean | null }) => void;

const listeners = new Set<Listener>();

export const network = {
  isConnected: true as boolean | null,
  configuration: {} as { reachabilityShouldRun?: () => boolean },
  setConnected(isConnected: boolean | null) {
    network.isConnected = isConnected;
    listeners.forEach(listener => listener({ isConnected }));
  },
};

export default {
  configure: (options: object) => void (network.configuration = options),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected: network.isConnected });
    return () => listeners.delete(listener);
  },
};
