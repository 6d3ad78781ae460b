// Loaded ahead of a server process, to tell its parent which port the system gave it.
import { subscribe } from 'node:diagnostics_channel';
import process from 'node:process';

subscribe('tracing:net.server.listen:asyncEnd', ({ server }) => process.send?.(server.address().port));
