import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { leaveGroup } from '~/api/groups';
import { showFailure } from '~/hooks/kit/notices';
import { useGoBack } from '~/hooks/kit/useGoBack';
import { refreshGroups } from '~/services/groups/groupQueries';
import { forgetLobby, lobbyKey, type Lobby } from '~/services/groups/lobbies';
import { watchLobby, type Trouble } from '~/services/groups/watchLobby';

interface LiveLobby {
  lobby?: Lobby;
  trouble: Trouble;
  /** Tries to join again after a refusal. */
  retry: () => void;
  leave: () => void;
}

function onAppStateChange(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppAwake = (): boolean => AppState.currentState !== 'background';

/** The latest that any answer has told of a group. */
export function useKnownLobby(code: string): Lobby | undefined {
  return useQuery<Lobby>({ queryKey: lobbyKey(code), queryFn: skipToken }).data;
}

/** A group's state, kept live for as long as its screen is in front and the app is awake. */
export function useLobby(code: string): LiveLobby {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isAwake = useSyncExternalStore(onAppStateChange, isAppAwake);
  const lobby = useKnownLobby(code);
  const [trouble, setTrouble] = useState<Trouble>(null);

  const leaving = useMutation({
    mutationFn: () => leaveGroup(code),
    onSuccess() {
      goBack();
      forgetLobby(code);
      refreshGroups();
    },
    onError: showFailure,
  });

  const isRefused = trouble?.refusal !== undefined;
  const isWatched = isFocused && isAwake && !isRefused && (leaving.isIdle || leaving.isError);
  useEffect(() => {
    if (!isWatched) return;
    const watch = new AbortController();
    void watchLobby(code, watch.signal, setTrouble);
    return () => watch.abort();
  }, [code, isWatched]);

  return { lobby, trouble, retry: () => setTrouble(null), leave: () => leaving.mutate() };
}
