import express, { Router } from 'express';
import { buildFolderOf } from '../built-files';
import { ApiError } from './problem';

/** The app's web build. It is a single page, so every address without a file gets that page. */
export function webApp(): Router {
  const root = buildFolderOf('mobile');
  return Router()
    .use('/_expo', express.static(`${root}/_expo`, { immutable: true, maxAge: '1y' }), () => {
      throw new ApiError('not_found');
    })
    .use(express.static(root, { index: false }))
    .get('/{*page}', (_request, response, next) => {
      response.sendFile('index.html', { root }, (error) => {
        if (error) next(new ApiError('not_found', { detail: 'The web app is not built; run npm run build.' }));
      });
    });
}
