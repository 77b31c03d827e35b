import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  // NetInfo's own reachability test requests a Google host. The app probes its API instead.
  NetInfo.configure({ useNativeReachability: false, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
