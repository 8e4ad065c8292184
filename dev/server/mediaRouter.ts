import { parseMediaId } from '@domain/media';
import { Router, type Request, type Response } from 'express';
import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

const LIST_PAGE_SIZE = 1000;

function getMediaId(request: Request): string {
  return request.path.slice(1);
}

function getQueryValue(request: Request, name: string): string {
  const value = request.query[name];
  return typeof value === 'string' ? value : '';
}

/**
 * Serves `mediaDirectory` as one bucket, with the part of the S3 protocol that the project uses.
 * It verifies no signatures. The content type follows from the extension.
 */
export function createMediaRouter(mediaDirectory: string): Router {
  const getFilePath = (request: Request): string => path.join(mediaDirectory, getMediaId(request));

  async function listObjects(request: Request, response: Response): Promise<void> {
    const prefix = getQueryValue(request, 'prefix');
    const previousKey = getQueryValue(request, 'continuation-token');
    await mkdir(mediaDirectory, { recursive: true });
    const keys = (await readdir(mediaDirectory, { recursive: true }))
      .map((filePath) => filePath.split(path.sep).join('/'))
      .filter((key) => key.startsWith(prefix) && key > previousKey && parseMediaId(key))
      .sort();

    const pageKeys = keys.slice(0, LIST_PAGE_SIZE);
    const elements = pageKeys.map((key) => `<Contents><Key>${key}</Key></Contents>`);
    if (keys.length > pageKeys.length) {
      elements.push(`<NextContinuationToken>${pageKeys.at(-1)}</NextContinuationToken>`);
    }
    response
      .type('xml')
      .send(
        `<ListBucketResult><KeyCount>${pageKeys.length}</KeyCount>${elements.join('')}</ListBucketResult>`,
      );
  }

  async function putObject(request: Request, response: Response): Promise<void> {
    const filePath = getFilePath(request);
    // An interrupted upload must leave no object. The temporary name is not a media id, so it is never served.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await pipeline(request, createWriteStream(temporaryPath));
      const isRefused = request.get('if-none-match') === '*' && existsSync(filePath);
      if (!isRefused) await rename(temporaryPath, filePath);
      response.sendStatus(isRefused ? 412 : 200);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  function getObject(request: Request, response: Response): void {
    if (existsSync(getFilePath(request))) response.sendFile(getMediaId(request), { root: mediaDirectory });
    else response.sendStatus(404);
  }

  async function deleteObject(request: Request, response: Response): Promise<void> {
    await rm(getFilePath(request), { force: true });
    response.sendStatus(204);
  }

  const router = Router();
  router.get('/', listObjects);
  router
    .route('/*mediaId')
    .all((request, response, next) => {
      if (parseMediaId(getMediaId(request))) next();
      else
        response
          .status(400)
          .type('text')
          .send(`${getMediaId(request)} is not a media id`);
    })
    .get(getObject)
    .put(putObject)
    .delete(deleteObject);
  return router;
}
