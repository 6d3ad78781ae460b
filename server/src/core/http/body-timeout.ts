/** Node's own `requestTimeout` holds for every request alike, and a large upload needs longer than any other may take. */
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from './problem';

interface Wait {
  timer: NodeJS.Timeout;
  request?: IncomingMessage;
  response?: ServerResponse;
}

const waits = new WeakMap<Socket, Wait>();

function waitForBody(request: IncomingMessage, response?: ServerResponse): void {
  const wait = waits.get(request.socket);
  if (!wait) return;
  wait.request = request;
  wait.response = response ?? wait.response;
  wait.timer.refresh();
}

/** Like Node's own limit, it writes past the response, which the route's handler still holds. */
function cutOffIfIncomplete({ request, response }: Wait): void {
  if (!request || request.complete) return;
  if (!response?.headersSent) request.socket.write('HTTP/1.1 408 Request Timeout\r\nConnection: close\r\n\r\n');
  request.socket.destroy();
}

/** Closes a connection whose request has not arrived whole in time. */
export function limitBodyTime(server: Server, milliseconds: number): void {
  server.prependListener('request', waitForBody).on('connection', (socket: Socket) => {
    const wait: Wait = { timer: setTimeout(() => cutOffIfIncomplete(wait), milliseconds) };
    waits.set(socket, wait);
    socket.on('close', () => clearTimeout(wait.timer));
  });
}

/** The body of an upload, whose time limit begins anew with each chunk and rests while the chunk is worked on. */
export async function* readUpload(request: IncomingMessage): AsyncGenerator<Buffer> {
  const wait = waits.get(request.socket);
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      if (wait) wait.request = undefined;
      yield chunk as Buffer;
      waitForBody(request);
    }
  } catch (error) {
    throw request.readableAborted ? new ApiError('malformed_request', { detail: 'The upload was cut off.' }) : error;
  } finally {
    // A browser reads no refusal until it has sent everything.
    waitForBody(request.resume());
  }
}
