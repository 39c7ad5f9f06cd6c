import NetInfo from '@react-native-community/netinfo';

// NetInfo's own check would call a third party. Only the practice's server can say whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: () => void): () => void {
  let last: string | undefined;
  // It also reports signal strength, and its state on subscribing. Neither should restart a request.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last && network !== last) listener();
    last = network;
  });
}
