import compression from 'compression';
import express, { Router, type Response } from 'express';
import { extname } from 'node:path';

/** Expo puts a content hash in the names of scripts and assets, so those can be cached for ever. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setCaching(response: Response, path: string): void {
  response.set('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

export function webAppRoutes(folder: string): Router {
  return Router()
    .use(compression())
    .use(express.static(folder, { setHeaders: setCaching, redirect: false }))
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) return next();
      setCaching(response, 'index.html');
      response.sendFile('index.html', { root: folder }, (error) => {
        if (!error || response.headersSent) return;
        response.status(503).type('text').send('The web app is not built. Run: npm run build');
      });
    });
}
