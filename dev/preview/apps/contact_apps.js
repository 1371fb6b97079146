import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import {usePhone} from '../phone_context';
import {AppPage} from './app_page';

function IntentPage({title, Icon, heading, caption}) {
  return (
    <AppPage title={title}>
      <div className="app-summary">
        <Icon size={48} color="currentColor" />
        <strong>{heading}</strong>
        <p>{caption}</p>
      </div>
    </AppPage>
  );
}

export function Dialer() {
  const {intent} = usePhone().state;
  return (
    <IntentPage
      title="Phone"
      Icon={Phone}
      heading={intent?.number}
      caption="Ready to call"
    />
  );
}

export function Messages() {
  const {intent} = usePhone().state;
  return (
    <IntentPage
      title="Messages"
      Icon={MessageSquare}
      heading={intent?.number}
      caption={intent ? 'New message' : 'No conversations'}
    />
  );
}

export function ContactView() {
  const {contacts, intent} = usePhone().state;
  const entries = contacts.filter(
    ({lookupKey}) => lookupKey === intent?.lookupKey,
  );
  return (
    <IntentPage
      title="Contacts"
      Icon={UserRound}
      heading={entries[0]?.name}
      caption={entries.map(({number}) => number).join(', ')}
    />
  );
}
