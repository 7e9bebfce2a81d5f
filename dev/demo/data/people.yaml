# `client` selects the markup of a person's mail (templates/replies). People with `phones` are also contacts.
sam:
  name: '{{ name }}'
  email: '{{ email }}'
  is_user: true
studio:
  name: '{{ name }}'
  email: hello@work.example
  is_user: true

ines:
  name: Inês Carvalho
  email: ines@harbourmuseum.example
  client: gmail
  organization: Harbour Museum
  phones: ['+44 7700 900114', '+44 117 496 0231']
  postal_address: { street: 4 Lantern Quay, city: Bristol, code: BS1 4QA, country: United Kingdom }
  birthday: '1984-06-21'
  note: Curator of Deep Light. Best reached before ten.
theo:
  name: Theo Brandt
  email: theo@work.example
  client: apple
  organization: Lantern Studio
  phones: ['+44 7700 900208']
  note: Lighting. Has the spare van key.
noor:
  name: Noor Rahman
  email: noor@work.example
  client: gmail
  organization: Lantern Studio
  phones: ['+44 7700 900342']
callum:
  name: Callum Reid
  email: callum@oakandiron.example
  client: outlook
  organization: Oak & Iron
  phones: ['+44 7700 900457', '+44 117 496 0870']
  signature: "Callum Reid\nOak & Iron, Unit 4, Albion Dockyard"
yuki:
  name: 高橋 由紀
  email: yuki@umi-aquarium.example
  client: apple
  organization: うみ水族館
  phones: ['+81 3 0000 0142']
amara:
  name: Amara Osei
  email: amara@fathomsound.example
  client: apple
  organization: Fathom Sound
  phones: ['+44 7700 900563']
walter:
  name: Walter Finch
  email: walter@finch.example
  phones: ['+44 117 496 0455']
  note: Leads 14 games to 9.
greta:
  name: Greta Hoffmann
  email: g.hoffmann@glaswerk.example
  client: outlook
  organization: Glaswerk Jena
  phones: ['+49 30 23125 417']
  signature: "Greta Hoffmann\nGlaswerk Jena GmbH · Vertrieb"
rosa:
  name: Rosa Delgado
  email: rosa@seedlibrary.example
  client: gmail
  organization: The Seed Library
  phones: ['+44 7700 900671']
marcus:
  name: Marcus Bell
  email: marcus@bellandco.example
  client: outlook
  organization: Bell & Co Accountants
  phones: ['+44 117 496 0112']
  signature: "Marcus Bell FCA\nBell & Co Accountants"
olena:
  name: Олена Коваль
  email: olena@ilustra.example
  client: gmail
  phones: ['+44 7700 900725']
  note: Illustrator. Ink and gouache.
layla:
  name: ليلى منصور
  email: layla@tarjama.example
  phones: ['+44 7700 900836']
felix:
  name: Felix Moreau
  email: felix@inkwell.example
  client: gmail
  organization: Inkwell Print
  phones: ['+44 117 496 0644']
harriet:
  name: Dr Harriet Okonkwo-Lindgren
  email: harriet.okonkwo-lindgren@marine-biology.westport-university.example
  client: outlook
  organization: Westport University
  phones: ['+44 117 496 0903']
ben:
  name: Ben Achterberg
  email: ben@harbourmuseum.example
  client: outlook
  organization: Harbour Museum
  phones: ['+44 117 496 0232']
  note: Buildings manager. The loading bay closes at four.
juno:
  name: Juno Park
  email: juno@work.example
  client: gmail
  organization: Lantern Studio
  phones: ['+44 7700 900948']
wei:
  name: 陈伟
  email: wei@mingguang.example
eleni:
  name: Ελένη Παππά
  email: eleni@thalassa.example
  client: gmail
dara:
  name: Dara Quinn
  email: dara@formandspace.example
  client: gmail
  organization: Form & Space
  phones: ['+44 7700 900159']
ravi:
  name: Ravi Menon
  email: ravi@openaccess.example
  client: apple
  phones: ['+44 7700 900267']
  note: Access consultant.
tilda:
  name: Tilda Marsh
  email: t.marsh@quaysideprimary.example
  client: outlook
otto:
  name: Otto Lindahl
  email: otto@nordfreight.example
robin:
  name: Robin Ashby
  email: robin@kithmail.example
mum:
  name: Mum
  email: judith@whitlock.example
  client: apple
  phones: ['+44 7700 900381']
cleo:
  name: Cleo Whitlock
  email: cleo@whitlock.example
  client: gmail
  phones: ['+44 7700 900492']
  note: Allergic to walnuts.
idris:
  name: Idris Vaughan
  email: idris@postbox.example
  client: gmail
  phones: ['+44 7700 900515']
bea:
  name: Bea Santoro
  email: bea@postbox.example
  client: apple
  phones: ['+44 7700 900628']

tidelines: { name: Tidelines, email: letters@tidelines.example }
offcuts: { name: Offcuts, email: editor@offcuts.example }
slowmiles: { name: Slow Miles, email: post@slowmiles.example }
ferry: { name: Saltmarsh Ferries, email: tickets@saltmarsh.example }
roastery: { name: Kiln Coffee, email: orders@kilncoffee.example }
bank: { name: Meridian Bank, email: statements@meridian.example }
parcel: { name: Pigeon Parcels, email: tracking@pigeon.example }
library: { name: Central Library, email: loans@library.example }
conference: { name: Spaces Conference, email: speakers@spacesconf.example }
hardware: { name: Bolt & Bracket, email: receipts@boltandbracket.example }
landlord: { name: Ropewalk Studios, email: office@ropewalk.example }
makers: { name: Exhibit Makers, email: makers@lists.exhibit.example }
lottery: { name: Prize Department, email: winner@lucky-draw.example }
phisher: { name: Mailbox Support, email: alert@secure-mailbox-check.example }
marketer: { name: Chad from RankRocket, email: chad@rankrocket.example }
