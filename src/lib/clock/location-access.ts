import type { LocationAccess } from '@/adapters/location';

export function canReadLocation(access: LocationAccess | undefined): boolean {
  return access === 'granted' || access === 'approximate';
}
