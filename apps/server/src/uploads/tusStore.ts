import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { DataStore, ERRORS, Upload } from '@tus/server';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import type { UploadRow } from '../moments/tables';
import { dropUpload, findUpload, receivedBytes, uploadNotFound, uploadPath } from './uploads';

/** Gives tus the uploads in the database and the holding folder, which all processes share. */
export class HoldingStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload', 'termination'];

  constructor(private readonly ctx: Context) {
    super();
  }

  private async require(id: string): Promise<UploadRow> {
    const upload = await findUpload(this.ctx, id);
    if (!upload) throw uploadNotFound();
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const upload = await this.require(id);
    const offset = await receivedBytes(this.ctx, upload);
    return new Upload({ id, offset, size: upload.sizeBytes, creation_date: upload.createdAt });
  }

  override async remove(id: string): Promise<void> {
    await dropUpload(this.ctx, await this.require(id));
  }

  override async write(bytes: Readable, id: string, offset: number): Promise<number> {
    const upload = await this.require(id);
    try {
      // Destroying the stream would make tus report an abort in place of the real fault.
      return await this.append(upload, bytes.iterator({ destroyOnReturn: false }), offset);
    } catch (error) {
      if (['disk_full', 'not_found'].includes(toRefusal(error).code)) await dropUpload(this.ctx, upload);
      throw error;
    }
  }

  /**
   * tus's lock covers one process. Between processes the file itself is the lock: a request writes only while the file
   * ends where it left off, so a stalled one stops when it wakes, and a killed one leaves nothing to wait for.
   */
  private async append(upload: UploadRow, bytes: AsyncIterable<Buffer>, offset: number): Promise<number> {
    const target = uploadPath(this.ctx, upload);
    await fs.mkdir(path.dirname(target), { recursive: true });
    const file = await fs.open(target, fs.constants.O_WRONLY | fs.constants.O_CREAT, 0o600);
    try {
      // The upload may have been dropped just before the file was made.
      await this.require(upload.id);
      let position = offset;
      for await (const chunk of bytes) {
        const { size, nlink } = await file.stat();
        if (nlink === 0) throw uploadNotFound();
        if (size !== position) throw ERRORS.INVALID_OFFSET;
        for (const start = position; position < start + chunk.length;) {
          position += (await file.write(chunk, position - start, undefined, position)).bytesWritten;
        }
      }
      if (position === upload.sizeBytes) await file.sync();
      return position;
    } finally {
      await file.close();
    }
  }
}
