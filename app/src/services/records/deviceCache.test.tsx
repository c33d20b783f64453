import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { announce } from '~/services/storage/changes';

import { deviceCache } from './deviceCache';

test('a change during a query’s first read is not missed', async () => {
  let stored = 'before';
  let finishReading;
  const slowFirstRead = new Promise((resolve) => (finishReading = resolve));
  const queryFn = async () => {
    const read = stored;
    await slowFirstRead;
    return read;
  };
  const { result } = renderHook(
    () => useQuery({ queryKey: ['wheels'], queryFn }, deviceCache()).data
  );

  stored = 'after';
  const announced = announce({ type: 'records', collections: ['wheels'], queue: false });
  finishReading();
  await act(() => announced);

  await waitFor(() => expect(result.current).toBe('after'));
});
