import { SimulatedCollectionStore } from './SimulatedCollectionStore';
import { SimulatedMailStore } from './SimulatedMailStore';
import { createSubmissions } from './submissions';
import { SAM } from '../../factories';
import { FakeServer } from '../../fakes/FakeServer';

/** Serves one account. The seed selects the capabilities of its IMAP and DAV servers. */
export class SimulatedServer extends FakeServer {
  constructor(environment) {
    super();
    const { random, recordEvent } = environment;
    const capabilities = {
      hasModseq: random.drawBoolean(0.6),
      reportsMovedUids: random.drawBoolean(0.6),
      hasSyncTokens: random.drawBoolean(),
    };
    recordEvent('capabilities', capabilities);
    if (capabilities.hasSyncTokens) this.collectionStore = new SimulatedCollectionStore();
    this.mailStore = new SimulatedMailStore(SAM.email, capabilities);
    this.submissions = createSubmissions(environment, this.mailStore.sendMessage.bind(this.mailStore));
    this.mailStore.sendMessage = this.submissions.sendMessage;
  }

  getMailStore() {
    return this.mailStore;
  }
}
