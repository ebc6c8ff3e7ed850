import { createStore } from 'zustand/vanilla';
import { outlived } from './retention.js';

const PREFIX = 'operation:';
const nameOf = ({ id }) => PREFIX + id;

/**
 * The queue's records on the phone. Each has a storage key of its own, so no write can spoil another.
 * State: `operations` in creation order, and `unsaved` while the last write is one that storage refused.
 */
export function createJournal({ shelf, clock, isShown }) {
  const store = createStore(() => ({ operations: [], unsaved: false }));
  let counter = 0;
  let writing = Promise.resolve();

  const inTurn = (write) => {
    const done = writing.then(write);
    writing = done.catch(() => {});
    return done;
  };

  return {
    store,
    /** The place of the newest operation. Order comes from this, as the phone's clock can be set back. */
    counter: () => counter,

    async load() {
      const operations = (await shelf.entries(PREFIX)).map(([, operation]) => operation);
      operations.sort((a, b) => a.place - b.place);
      counter = operations.at(-1)?.place ?? 0;
      store.setState({ operations });
    },

    /** Stores new operations, and only then shows them. Throws if they cannot be stored. */
    append(drafts) {
      const added = drafts.map((draft) => ({ ...draft, place: ++counter, state: 'pending', attempts: 0 }));
      return inTurn(async () => {
        await shelf.setAll(added.map((operation) => [nameOf(operation), operation])).catch((failure) => {
          store.setState({ unsaved: true });
          throw failure;
        });
        store.setState(({ operations }) => ({ operations: [...operations, ...added], unsaved: false }));
      });
    },

    /**
     * Records what became of operations, given as a Map from id to changes, or to null to remove one.
     * What has happened holds even if storage refuses it; the promise then gives false.
     */
    update: (changes) =>
      inTurn(async () => {
        const { operations } = store.getState();
        const changed = operations.map((old) =>
          changes.get(old.id) ? { ...old, ...changes.get(old.id) } : old,
        );
        const gone = outlived(changed, clock.now(), isShown);
        for (const operation of changed) if (changes.get(operation.id) === null) gone.add(operation);
        const left = changed.filter((operation) => !gone.has(operation));
        let saved = true;
        try {
          await shelf.remove([...gone].map(nameOf));
          await shelf.setAll(left.filter(({ id }) => changes.has(id)).map((one) => [nameOf(one), one]));
        } catch {
          saved = false;
        }
        store.setState({ operations: left, unsaved: !saved });
        return saved;
      }),
  };
}
