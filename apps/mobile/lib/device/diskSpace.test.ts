import { fakeDisk, resetFakeDisk } from '@test/fakes/expoFileSystem';
import { Platform } from 'react-native';

import { StorageFullError } from '../services/storageFullError';
import { classifyWriteError, getAvailableBytes } from './diskSpace';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/expoFileSystem'));

beforeEach(resetFakeDisk);
afterEach(() => jest.restoreAllMocks());

it('does not count the blocks that Android reserves for the system as available', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fakeDisk.capacityBytes = 128 * 1024 * 1024;

  expect(getAvailableBytes()).toBe(0);
});

it('classifies ENOSPC as a full disk, whatever space is reported', () => {
  const error = new Error('write failed: ENOSPC (No space left on device)');

  expect(classifyWriteError(error, 0)).toBeInstanceOf(StorageFullError);
});

it('keeps any other error while there is space', () => {
  const error = new Error('write failed: EACCES (Permission denied)');

  expect(classifyWriteError(error, 0)).toBe(error);
});
