import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { LinkOfServer } from '@/components/server/LinkOfServer';
import { isPushData } from '@/services/answer-checks';
import { preferencesChanged } from '@/store/preferences';

function PutAside(): ReactNode {
  const dispatch = useDispatch();
  const [alert] = useState<object>(useLocalSearchParams());
  useEffect(() => {
    if (isPushData(alert)) dispatch(preferencesChanged({ alertToOpen: alert }));
  }, [dispatch, alert]);
  return <Redirect href="/" />;
}

/** Where an alert's mail leads. The alert is put aside, and `MailedAlert` opens it once someone is signed in. */
export default function AlertLinkScreen(): ReactNode {
  return (
    <LinkOfServer>
      <PutAside />
    </LinkOfServer>
  );
}
