import type { ApiClient } from '@shoe-repair/contract/api-client';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { AppDependencies } from '../../../app-dependencies';

export interface PhotoQueueOptions {
  dependencies: AppDependencies;
  api: ApiClient;
  onDeclared: (receipt: Receipt) => void;
  onUploaded: (receiptId: string) => void;
  /** Called after the last retry. */
  onUploadFailed: (error: unknown) => void;
  onEncodingFailed: () => void;
}
