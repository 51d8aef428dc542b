import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives equal request bodies the same `localId`. A send that timed out may
 * have been stored; the server recognises its repeat by that id.
 */
export function useLocalId(): (body: object) => string {
  const localIdsByBody = useRef(new Map<string, string>());
  return (body) => {
    const bodyJson = JSON.stringify(body);
    const localId = localIdsByBody.current.get(bodyJson) ?? randomUUID();
    localIdsByBody.current.set(bodyJson, localId);
    return localId;
  };
}
