/** The preview finds the API on the port below its own. `server/dev` uses the same numbers. */
export function getDevPorts(offset: number) {
  return { api: 8080 + offset, preview: 8081 + offset };
}

export function readPortOffset(): number {
  const value = process.env.DEV_PORT_OFFSET || '0';
  if (!/^\d{1,4}$/.test(value)) {
    throw new Error(`DEV_PORT_OFFSET must be an integer from 0 to 9999, received "${value}"`);
  }
  return Number(value);
}
