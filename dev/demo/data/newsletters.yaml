# Designed HTML mail. `template` names a file in templates/newsletters; `list` adds List-Unsubscribe.
tidelines-48:
  template: magazine
  list: tidelines
  colors: &tidelines { page: '#f3f7f6', text: '#12303a', muted: '#4c6870', accent: '#0b6e7a' }
  masthead: Tidelines
  issue: No. 48 · A weekly letter from the coast
  picture: night-sea.png
  picture_description: Glowing waves under a full moon
  headline: Why the sea glows on warm nights
  introduction: Drag a hand through the water and it fills with sparks. Each one is a single cell, shouting for help in the only way it knows.
  action: Read the story
  stories:
    - picture: dawn-sea.png
      title: The dawn swimmers
      summary: Eleven friends, one slipway, and not a morning missed since 1998.
    - picture: dunes.png
      title: A dune on the move
      summary: It has swallowed a church and is now considering the golf course.
tidelines-47:
  template: magazine
  list: tidelines
  colors: *tidelines
  masthead: Tidelines
  issue: No. 47 · A weekly letter from the coast
  picture: dawn-sea.png
  picture_description: A calm sea at dawn
  headline: The island that is only there at low tide
  introduction: For ninety minutes, twice a year, a sandbank rises out of the channel. Naturally, people play cricket on it.
  action: Read the story
  stories:
    - picture: last-light.png
      title: The last keeper
      summary: What thirty years in a lighthouse teach you about stairs.
slow-miles-19:
  template: magazine
  list: slowmiles
  colors: { page: '#fbf6ec', text: '#33291a', muted: '#6b5d47', accent: '#a4481c' }
  masthead: Slow Miles
  issue: Walk 19 · No hurry
  picture: sunrise.png
  picture_description: Sunrise over a range of hills
  headline: Four walks that end at a bakery
  introduction: A summit is all very well, but it has never handed anyone a warm cardamom bun.
  action: Get the maps
  stories:
    - picture: dunes.png
      title: Sand, then sourdough
      summary: Seven flat miles. Arrive before eleven or go without.
offcuts-112:
  template: poster
  list: offcuts
  masthead: Offcuts
  issue: '112'
  picture: shapes.png
  picture_description: Circles and squares in orange, blue and cream
  headline: Three shapes and a very good orange
  introduction: Small things that designers noticed this week.
  action: See all twelve
  stories:
    - title: The bus ticket that never needed a redesign
      summary: Sixty years, two inks, no logo.
    - title: In praise of the door that explains itself
      summary: If it needs a sign saying Push, it has already failed.
    - title: A typeface drawn from manhole covers
      summary: Available in one weight, which is heavy.
kiln-receipt:
  template: notice
  color: '#7a3b1d'
  masthead: Kiln Coffee
  headline: Roasted this morning
  introduction: Your order is in the post and should reach the studio in two days.
  rows:
    - ['Huila, Colombia · 1 kg', '£28.00']
    - ['Night Shift espresso · 500 g', '£14.50']
    - ['Delivery', 'Free']
    - ['Total', '£42.50']
  action: Track your parcel
mailbox-alert:
  template: notice
  color: '#c01818'
  masthead: Mailbox Support
  headline: Urgent action is require
  introduction: Dear valued user, your mailbox has exceed its limit. Kindly confirm your password.
  rows: []
  action: Confirm now
