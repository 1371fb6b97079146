import {FAKE_PRODUCT} from '../../fakes/services/billing';
import {usePhone} from '../phone_context';

function Dialog({title, message, answers}) {
  const {answerDialog} = usePhone();
  return (
    <div className="layer dialog-scrim">
      <section className="dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        {Object.entries(answers).map(([answer, label]) => (
          <button key={answer} onClick={() => answerDialog(answer)}>
            {label}
          </button>
        ))}
      </section>
    </div>
  );
}

export function ContactsDialog() {
  return (
    <Dialog
      title="Allow Brim to access your contacts?"
      answers={{allow: 'Allow', deny: 'Don’t allow'}}
    />
  );
}

export function PurchaseDialog() {
  return (
    <Dialog
      title={`Brim Premium, ${FAKE_PRODUCT.price}`}
      message="This is a simulated purchase. Nothing is charged."
      answers={{purchased: 'Buy', pending: 'Pay later', cancelled: 'Cancel'}}
    />
  );
}
