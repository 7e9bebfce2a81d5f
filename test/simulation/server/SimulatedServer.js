import { SimulatedCollectionStore } from './SimulatedCollectionStore';
import { SimulatedMailStore } from './SimulatedMailStore';
import { createSubmissionHandler } from './submissions';
import { FakeServer } from '../../fakes/FakeServer';

/** The seed selects the capabilities of the DAV server and of each account's IMAP server. */
export class SimulatedServer extends FakeServer {
  /** Each message that an SMTP server accepted, whatever the app was told, with its `accountEmail`. */
  deliveries = [];

  constructor(environment, emails) {
    super();
    const { random, recordEvent } = environment;
    if (random.drawBoolean()) this.collectionStore = new SimulatedCollectionStore();
    const { collections } = this.collectionStore;
    collections.push({ ...collections[0], id: 'second-calendar', name: 'Home' });

    this.mailStores = emails.map((email) => {
      const capabilities = { hasModseq: random.drawBoolean(0.6), reportsMovedUids: random.drawBoolean(0.6) };
      recordEvent('capabilities', { email, ...capabilities });
      const mailStore = new SimulatedMailStore(email, capabilities);
      mailStore.sendMessage = createSubmissionHandler(environment, {
        recordDelivery: (message) => this.deliveries.push({ ...message, accountEmail: email }),
        saveSentCopy: mailStore.sendMessage.bind(mailStore),
      });
      return mailStore;
    });
  }

  getMailStore(email) {
    return this.mailStores.find((mailStore) => mailStore.email === email);
  }
}
