# `due` is a number of days from today.
- id: tasks
  name: Deep Light
  color: '#2FBF8F'
  tasks:
    - { title: Tell Ben that the squid comes apart, due: -1 }
    - { title: Approve the poster proof, due: 0, notes: Check the tentacles under daylight. }
    - { title: Rewrite the comb jelly label, due: 1, notes: They are not jellyfish. See Harriet’s notes. }
    - { title: Order a cake for Theo, due: 2, notes: 'Lemon, with ten arms if possible.' }
    - { title: Add a bench after the second turn, due: 7 }
    - { title: Find out if fish know they are wet }
    - { title: Order the display cases, due: -3, done: true }
    - { title: Get the isopod through customs, done: true }
- id: home
  name: Home
  color: '#A47BFF'
  tasks:
    - { title: Collect the chess book, due: 4 }
    - { title: Get the ladder back from Idris }
    - { title: Book the ferry, due: -1, done: true }
