import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getProfileStorageKey } from '@/auth/profiles';
import type { PhotoFiles } from '@/services/photoFiles';

import type { NewItem, QueuedItem } from './queuedItems';

/** One profile's queued items, oldest first. Each has a storage key of its own. */
export class QueueStore {
  readonly state = createStore<{ items: QueuedItem[] }>(() => ({ items: [] }));

  private readonly keyPrefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly profileId: string,
    private readonly photoFiles: PhotoFiles,
  ) {
    this.keyPrefix = getProfileStorageKey(profileId, 'queue.v1.');
  }

  listItems(): QueuedItem[] {
    return this.state.getState().items;
  }

  loadItems(): Promise<void> {
    return this.serializeOperation(async () => {
      const keys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet(
        keys.filter((key) => key.startsWith(this.keyPrefix)),
      );
      const items = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedItem] : []));
      items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      this.state.setState({ items });
    });
  }

  /** Resolves once the item and its photo are stored. An id that is already queued is ignored. */
  addItem({ photoUri, ...content }: NewItem): Promise<void> {
    return this.serializeOperation(async () => {
      if (this.findItem(content.id)) return;
      const photoId = photoUri ? await this.storePhoto(photoUri) : null;
      const sequenceNumber = (this.listItems().at(-1)?.sequenceNumber ?? 0) + 1;
      const item = { ...content, photoId, sequenceNumber, refusal: null };
      await this.writeItem(item);
      this.state.setState({ items: [...this.listItems(), item] });
      if (photoUri) await this.photoFiles.deleteTemporaryFile(photoUri);
    });
  }

  /** Does nothing if the item has been removed. */
  updateItem(itemId: string, changes: Partial<QueuedItem>): Promise<void> {
    return this.serializeOperation(async () => {
      const item = this.findItem(itemId);
      if (!item) return;
      const updatedItem = { ...item, ...changes } as QueuedItem;
      await this.writeItem(updatedItem);
      const items = this.listItems().map((stored) => (stored === item ? updatedItem : stored));
      this.state.setState({ items });
      if (updatedItem.photoId === null) await this.deletePhoto(item);
    });
  }

  removeItem(itemId: string): Promise<void> {
    return this.serializeOperation(async () => {
      const item = this.findItem(itemId);
      if (!item) return;
      await AsyncStorage.removeItem(this.keyPrefix + itemId);
      this.state.setState({ items: this.listItems().filter((stored) => stored !== item) });
      await this.deletePhoto(item);
    });
  }

  readPhoto(photoId: string): Promise<Blob | null> {
    return this.photoFiles.readPhoto(this.profileId, photoId);
  }

  findItem(itemId: string): QueuedItem | undefined {
    return this.listItems().find(({ id }) => id === itemId);
  }

  private writeItem(item: QueuedItem): Promise<void> {
    return AsyncStorage.setItem(this.keyPrefix + item.id, JSON.stringify(item));
  }

  private async storePhoto(sourceUri: string): Promise<string> {
    const photoId = randomUUID();
    await this.photoFiles.storePhoto(this.profileId, photoId, sourceUri);
    return photoId;
  }

  private async deletePhoto({ photoId }: QueuedItem): Promise<void> {
    if (photoId) await this.photoFiles.deletePhoto(this.profileId, photoId);
  }

  /** Runs operations one at a time, so that storage and `state` change in the same order. */
  private serializeOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }
}
