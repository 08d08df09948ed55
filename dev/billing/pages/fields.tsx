/** @jsxRuntime automatic */
import { TEST_LOGIN, type Login, type TestCard } from '../testCustomer';
import type { Words } from './words';

interface LoginFieldsProps {
  words: Words;
  login?: Login;
}

export function LoginFields({ words, login = TEST_LOGIN }: LoginFieldsProps) {
  return (
    <>
      <label className="field">
        <span>{words.email}</span>
        <input
          name="email"
          inputMode="email"
          autoCapitalize="none"
          defaultValue={login.email}
          required
        />
      </label>
      <label className="field">
        <span>{words.password}</span>
        <input
          name="password"
          type="password"
          defaultValue={login.password}
          required
        />
      </label>
    </>
  );
}

interface CardChoiceProps {
  words: Words;
  cards: readonly TestCard[];
  chosen?: TestCard;
}

export function CardChoice({
  words,
  cards,
  chosen = 'succeeds',
}: CardChoiceProps) {
  return (
    <section>
      <fieldset>
        <legend>{words.card}</legend>
        {cards.map(card => (
          <label key={card} className="choice">
            <input
              type="radio"
              name="card"
              value={card}
              defaultChecked={card === chosen}
            />
            {words.cards[card]}
          </label>
        ))}
      </fieldset>
    </section>
  );
}
