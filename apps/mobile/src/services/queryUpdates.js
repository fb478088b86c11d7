/** Refetches under `queryKey`. A request in flight is cancelled, as it may predate the change. */
export async function refreshQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Applies `update` to cached data, and repeats a request in flight that could overwrite it. */
export function patchQuery(queryClient, queryKey, update) {
  queryClient.setQueryData(queryKey, (data) => data && update(data));
  if (queryClient.isFetching({ queryKey }) > 0) refreshQueries(queryClient, queryKey);
}

/** Returns `items` with the item that has `id` replaced by `update(item)`. */
export function replaceItem(items, id, update) {
  return items.map((item) => (item.id === id ? update(item) : item));
}
