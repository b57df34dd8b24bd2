import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {readDisclaimerAccepted, writeDisclaimerAccepted} from '../../services/disclaimerStorage';

interface DisclaimerAcceptance {
  /** `null` while the stored value is being read. */
  isAccepted: boolean | null;
  acceptDisclaimer(): void;
}

/** A storage failure only means that the disclaimer is shown again. */
export function useDisclaimerAcceptance(): DisclaimerAcceptance {
  const {keyValueStorage} = useServices();
  const [isAccepted, setIsAccepted] = useState<boolean | null>(null);

  useEffect(() => {
    readDisclaimerAccepted(keyValueStorage).then(setIsAccepted, () => setIsAccepted(false));
  }, [keyValueStorage]);

  function acceptDisclaimer(): void {
    setIsAccepted(true);
    writeDisclaimerAccepted(keyValueStorage).catch(() => undefined);
  }

  return {isAccepted, acceptDisclaimer};
}
