# Each picture is a vertical gradient with shapes drawn over it in order (../pictures.py).
# x and radius are fractions of the width; y is a fraction of the height.
night-sea.png:
  gradient: ['#050b2b', '#1b4f8a']
  shapes:
    - { type: specks, count: 90, color: '#dce9ff' }
    - { type: circle, x: 0.72, y: 0.27, radius: 0.06, color: '#fdf6dc', glows: true }
    - { type: wave, y: 0.56, amplitude: 0.012, frequency: 19, color: '#0d3566' }
    - { type: wave, y: 0.67, amplitude: 0.02, frequency: 14, color: '#3fd8f0', glows: true }
    - { type: wave, y: 0.68, amplitude: 0.022, frequency: 14, color: '#0a2a57' }
    - { type: wave, y: 0.82, amplitude: 0.035, frequency: 9, color: '#6ff7ea', glows: true }
    - { type: wave, y: 0.838, amplitude: 0.04, frequency: 9, color: '#061c40' }
dawn-sea.png:
  gradient: ['#8fb8de', '#ffd3a8']
  shapes:
    - { type: circle, x: 0.35, y: 0.55, radius: 0.09, color: '#fff3d1', glows: true }
    - { type: wave, y: 0.6, amplitude: 0.004, frequency: 25, color: '#7fb2c4' }
    - { type: wave, y: 0.72, amplitude: 0.015, frequency: 15, color: '#4d93ab' }
    - { type: wave, y: 0.86, amplitude: 0.03, frequency: 10, color: '#276f8c' }
dunes.png:
  gradient: ['#6ec1d6', '#fdf0d2']
  shapes:
    - { type: circle, x: 0.62, y: 0.25, radius: 0.06, color: '#fffbe8', glows: true }
    - { type: wave, y: 0.56, amplitude: 0.05, frequency: 5, color: '#f2cf94' }
    - { type: wave, y: 0.7, amplitude: 0.07, frequency: 4, color: '#e3a962' }
    - { type: wave, y: 0.87, amplitude: 0.06, frequency: 3, color: '#bd7740' }
sunrise.png:
  gradient: ['#f58f7c', '#ffe9b0']
  shapes:
    - { type: circle, x: 0.6, y: 0.42, radius: 0.08, color: '#fff8dd', glows: true }
    - { type: wave, y: 0.53, amplitude: 0.06, frequency: 11, color: '#d98a86' }
    - { type: wave, y: 0.65, amplitude: 0.07, frequency: 8, color: '#a2648a' }
    - { type: wave, y: 0.77, amplitude: 0.06, frequency: 6, color: '#63467c' }
    - { type: wave, y: 0.9, amplitude: 0.05, frequency: 4, color: '#2f2a55' }
last-light.png:
  gradient: ['#1f2461', '#ff9d6c']
  shapes:
    - { type: specks, count: 30, color: '#ffe9d6' }
    - { type: circle, x: 0.3, y: 0.22, radius: 0.03, color: '#fff4e0', glows: true }
    - { type: wave, y: 0.66, amplitude: 0.08, frequency: 10, color: '#54407e' }
    - { type: wave, y: 0.78, amplitude: 0.07, frequency: 7, color: '#302a5e' }
    - { type: wave, y: 0.91, amplitude: 0.04, frequency: 5, color: '#15163a' }
moon-jellies.png:
  gradient: ['#0b3f86', '#030a24']
  shapes:
    - { type: specks, count: 70, color: '#6fb6ee' }
    - { type: jellyfish, x: 0.2, y: 0.5, radius: 0.07, color: '#7cc8ff', glows: true }
    - { type: jellyfish, x: 0.5, y: 0.32, radius: 0.12, color: '#b5f1ff', glows: true }
    - { type: jellyfish, x: 0.8, y: 0.56, radius: 0.06, color: '#a7a9ff', glows: true }
sea-nettles.png:
  gradient: ['#0a5a86', '#06163a']
  shapes:
    - { type: specks, count: 50, color: '#8fd6ee' }
    - { type: jellyfish, x: 0.35, y: 0.3, radius: 0.11, color: '#ffb067', glows: true }
    - { type: jellyfish, x: 0.68, y: 0.5, radius: 0.08, color: '#ff8e88', glows: true }
poster.png:
  size: [720, 900]
  gradient: ['#0c2f8f', '#020617']
  shapes:
    - { type: specks, count: 80, color: '#5fa2ee' }
    - { type: jellyfish, x: 0.5, y: 0.26, radius: 0.19, color: '#8df5ee', glows: true }
    - { type: text, text: DEEP LIGHT, y: 0.83, size: 0.12, color: '#ffffff' }
    - { type: text, text: Life that glows · Harbour Museum, y: 0.91, size: 0.04, color: '#8df5ee' }
shapes.png:
  gradient: ['#ff5c1c', '#ff6a24']
  shapes:
    - { type: rectangle, left: 0.5, top: 0, right: 1, bottom: 0.5, color: '#fff1dc' }
    - { type: rectangle, left: 0.75, top: 0.5, right: 1, bottom: 1, color: '#ffc23d' }
    - { type: circle, x: 0.5, y: 0.5, radius: 0.2, color: '#1f3fd6' }
    - { type: circle, x: 0.875, y: 0.25, radius: 0.07, color: '#ff5c1c' }
    - { type: circle, x: 0.14, y: 0.76, radius: 0.07, color: '#fff1dc' }
pixel.png:
  size: [1, 1]
  gradient: ['#ffffff', '#ffffff']
  shapes: []
