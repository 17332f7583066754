import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmitter } from '@/utils/createEmitter';

/**
 * Immutable items held in memory, each also under an AsyncStorage key of its own. A change is
 * visible at once; its promise settles when it has been written.
 */
export class PersistedCollection<Item extends { id: string }> {
  private items: readonly Item[] = [];
  private readonly changes = createEmitter();

  constructor(private readonly keyPrefix: string) {}

  readonly subscribe = this.changes.subscribe;

  readonly getItems = (): readonly Item[] => this.items;

  findItem(id: string): Item | undefined {
    return this.items.find((item) => item.id === id);
  }

  async loadItems(): Promise<void> {
    const allKeys = await AsyncStorage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(this.keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    const storedItems = entries.flatMap(([, json]) => (json ? [JSON.parse(json) as Item] : []));
    // An item saved during the read is newer than its stored copy.
    this.setItems([...storedItems.filter(({ id }) => !this.findItem(id)), ...this.items]);
  }

  async saveItem(item: Item): Promise<void> {
    this.setItems([...this.items.filter(({ id }) => id !== item.id), item]);
    await AsyncStorage.setItem(this.keyPrefix + item.id, JSON.stringify(item));
  }

  /** Does nothing when the item has been removed. */
  async updateItem(id: string, changes: Partial<Item>): Promise<void> {
    const item = this.findItem(id);
    if (item) await this.saveItem({ ...item, ...changes });
  }

  async removeItem(id: string): Promise<void> {
    this.setItems(this.items.filter((item) => item.id !== id));
    await AsyncStorage.removeItem(this.keyPrefix + id);
  }

  private setItems(items: readonly Item[]) {
    this.items = items;
    this.changes.emit();
  }
}
