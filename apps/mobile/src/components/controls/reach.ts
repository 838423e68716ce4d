/** Props that put a view out of reach. Only a browser knows `inert`, which also keeps its keyboard out. */
export const reach = (isReachable: boolean): object => ({
  "aria-hidden": !isReachable,
  inert: !isReachable,
});
