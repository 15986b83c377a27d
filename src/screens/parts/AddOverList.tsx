import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd } from '@/ui/components/FloatingAdd';

const REST_MS = 600;

export type ScrollFollower = (offset: number) => void;

/** Away from a downward scroll until the list rests or turns back. A scroll renders only this. */
export function AddOverList({
  ref,
  onPress,
}: {
  ref: Ref<ScrollFollower>;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isAway, setAway] = useState(false);
  const last = useRef<{ offset: number; rest?: ReturnType<typeof setTimeout> }>({ offset: 0 });

  useEffect(() => () => clearTimeout(last.current.rest), []);
  useImperativeHandle(
    ref,
    () => (offset) => {
      clearTimeout(last.current.rest);
      // Not the bounce back from above the first row.
      setAway(offset > Math.max(0, last.current.offset));
      last.current = { offset, rest: setTimeout(() => setAway(false), REST_MS) };
    },
    [],
  );

  return isAway ? null : (
    <FloatingAdd testID="add-part" aria-label={t('parts.addLabel')} onPress={onPress} />
  );
}
