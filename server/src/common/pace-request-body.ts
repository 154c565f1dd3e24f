import type { NextFunction, Request, Response } from 'express';

/**
 * Limits a request body to one chunk per event loop iteration. Node otherwise reads up to 2 MB
 * from each socket per iteration, so a burst of large uploads delays every other request.
 */
export function paceRequestBody(request: Request, _response: Response, next: NextFunction): void {
  // A data listener starts the flow, so it is added only after the body's consumer has started it.
  request.once('resume', () => {
    request.on('data', () => {
      request.pause();
      setImmediate(() => request.resume());
    });
  });
  next();
}
