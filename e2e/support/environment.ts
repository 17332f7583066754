import { getDevPorts, readPortOffset } from '../../dev/ports';

/** E2E_REUSE_DEV=1 tests the running `npm run dev` instead of starting servers. */
export const IS_REUSING_DEV = process.env.E2E_REUSE_DEV === '1';

/** The tests' own servers use ports of their own, so that they run beside `npm run dev`. */
export const PORT_OFFSET = readPortOffset() + (IS_REUSING_DEV ? 0 : 10);

export const PORTS = getDevPorts(PORT_OFFSET);
export const API_URL = `http://localhost:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
