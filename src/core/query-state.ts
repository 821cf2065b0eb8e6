export type QueryState<T> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'loaded'; data: T };
