import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { SiteFormApi } from '@/hooks/sites/use-site-form';
import { MAX_NETWORK_COUNT } from '@/lib/sites/site-form';

export type NetworkProblem =
  'notOnWifi' | 'nameHidden' | 'noPublicIp' | 'alreadyListed' | 'listFull';

/** A Wi-Fi name or a public address, or the reason why there is none. */
export type NetworkReading = { value: string } | { problem: NetworkProblem };

export interface NetworkList {
  values: string[];
  /** Why the last addition failed. */
  problem: NetworkProblem | null;
  /** Returns whether the list holds the reading's value afterwards. */
  addReading: (reading: NetworkReading) => boolean;
  removeValue: (value: string) => void;
}

export function useNetworkList(form: SiteFormApi, name: 'wifiNames' | 'networkIps'): NetworkList {
  const { value: values, onChange } = useController({ control: form.control, name }).field;
  const [problem, setProblem] = useState<NetworkProblem | null>(null);

  function addValue(value: string): NetworkProblem | null {
    if (values.includes(value)) {
      return 'alreadyListed';
    }
    if (values.length >= MAX_NETWORK_COUNT) {
      return 'listFull';
    }
    onChange([...values, value]);
    return null;
  }

  function addReading(reading: NetworkReading): boolean {
    const newProblem = 'value' in reading ? addValue(reading.value) : reading.problem;
    setProblem(newProblem);
    return newProblem === null || newProblem === 'alreadyListed';
  }

  function removeValue(value: string): void {
    setProblem(null);
    onChange(values.filter((listedValue) => listedValue !== value));
  }

  return { values, problem, addReading, removeValue };
}
