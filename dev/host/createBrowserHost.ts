import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAssetModule from 'sql.js/dist/sql-wasm-browser.wasm';

import { SqlJsDatabaseFile } from '../fakes/SqlJsDatabaseFile';
import { browserFiles } from './browserFiles';
import { SAVED_STATE_KEY, type PreviewHost } from './previewHost';

const DATABASE_KEY = 'stridejar-preview/database';

function loadDatabaseBytes(): Uint8Array | undefined {
  const binaryString = localStorage.getItem(DATABASE_KEY);
  if (binaryString === null) return undefined;
  return Uint8Array.from(binaryString, (character) => character.charCodeAt(0));
}

function saveItem(key: string, value: string): void {
  try {
    localStorage.setItem(key, value);
  } catch (error) {
    console.warn(`localStorage refused key (${key}) with length ${value.length}`, error);
  }
}

export async function createBrowserHost(): Promise<PreviewHost> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAssetModule).uri });
  const databaseFile = new SqlJsDatabaseFile(sqlJs, loadDatabaseBytes());

  return {
    databaseFile,
    files: browserFiles,
    initialNow: new URLSearchParams(location.search).get('now') ?? undefined,
    loadState: () => localStorage.getItem(SAVED_STATE_KEY),
    saveState: (json) => saveItem(SAVED_STATE_KEY, json),
    saveDatabase: () => {
      const characters = Array.from(databaseFile.exportBytes(), (byte) =>
        String.fromCharCode(byte),
      );
      saveItem(DATABASE_KEY, characters.join(''));
    },
    onUnload: (listener) => window.addEventListener('pagehide', listener),
  };
}
