import {useState} from 'react';
import {usePhone} from '../phone_context';
import {AppPage} from './app_page';

export function TextPad() {
  const phone = usePhone();
  const [text, setText] = useState('');
  const [password, setPassword] = useState('');
  return (
    <AppPage title="Text Pad">
      <textarea
        aria-label="Text"
        placeholder="Type something to copy"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div className="button-row">
        <button disabled={!text} onClick={() => phone.copyText(text)}>
          Copy
        </button>
        <button onClick={() => setText(text + (phone.state.clip?.text ?? ''))}>
          Paste
        </button>
        <button onClick={phone.copyImage}>Copy image</button>
      </div>
      <input
        type="password"
        aria-label="Password"
        placeholder="Password"
        autoComplete="off"
        value={password}
        onChange={event => setPassword(event.target.value)}
      />
      <div className="button-row">
        <button
          disabled={!password}
          onClick={() => phone.copyText(password, {isSensitive: true})}>
          Copy password
        </button>
        <button
          disabled={!password}
          onClick={() => phone.copyText(password, {isFromPasswordField: true})}>
          Copy unmarked
        </button>
      </div>
    </AppPage>
  );
}
