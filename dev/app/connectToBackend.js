import axios from 'axios';
import { createListenerSet } from '../fakes/createListenerSet';

const RECONNECT_DELAY_MS = 2000;

/**
 * Connects to the dev backend, which holds the state of the fake store and of push permission.
 * @param {string} backendUrl
 * @returns {{ callFake: (fakeName: string, methodName: string) => Promise<unknown>, onEvent: (type: string, listener: (payload: unknown) => void) => () => void, ready: Promise<void> }}
 *   `ready` resolves after the first event or the first failure to connect.
 */
export function connectToBackend(backendUrl) {
  const eventListeners = createListenerSet();

  function openSocket(onReady) {
    const socket = new WebSocket(`${backendUrl.replace(/^http/, 'ws')}/events`);
    socket.onmessage = ({ data }) => {
      eventListeners.emit(JSON.parse(data));
      onReady();
    };
    socket.onclose = () => {
      onReady();
      setTimeout(() => openSocket(onReady), RECONNECT_DELAY_MS);
    };
  }

  return {
    ready: new Promise(openSocket),
    onEvent: (type, listener) =>
      eventListeners.add((event) => event.type === type && listener(event.payload)),
    async callFake(fakeName, methodName) {
      const { data } = await axios.post(`${backendUrl}/fakes/${fakeName}/${methodName}`, []);
      return data.result;
    },
  };
}
