# Each line is one message. The participants alternate, one line a day, and the last is sent on `last_day`.
- subject: Game 22
  participants: [walter, sam]
  mailbox: Archive
  last_day: -88
  lines: |
    1. e4. New game, new hope.
    1… e5
    2. Nf3
    2… d6. Solid. Sensible.
    3. d4
    3… Bg4
    4. dxe5
    4… Bxf3
    5. Qxf3. The kettle is on.
    5… dxe5
    6. Bc4
    6… Nf6. I saw that, Walter.
    7. Qb3. But did you see this?
    7… Qe7. No.
    8. Nc3
    8… c6
    9. Bg5
    9… b5. Shoo.
    10. Nxb5
    10… cxb5. A free knight!
    11. Bxb5+. Nothing is free.
    11… Nbd7
    12. O-O-O
    12… Rd8
    13. Rxd7
    13… Rxd7
    14. Rd1. Take your time.
    14… Qe6
    15. Bxd7+
    15… Nxd7
    16. Qb8+
    16… Nxb8. Your queen! Are you feeling all right?
    17. Rd8 mate. Never better.

- subject: Game 23
  participants: [sam, walter]
  mailbox: Archive
  last_day: -41
  lines: |
    1. e4. I have been to the library.
    1… e5
    2. f4
    2… exf4. How romantic.
    3. Bc4
    3… Qh4+
    4. Kf1
    4… b5
    5. Bxb5
    5… Nf6
    6. Nf3
    6… Qh6
    7. d3. Sent from the top of a ladder.
    7… Nh5. Sent from an armchair.
    8. Nh4
    8… Qg5
    9. Nf5
    9… c6
    10. g4
    10… Nf6
    11. Rg1
    11… cxb5. You dropped a bishop.
    12. h4. I placed it.
    12… Qg6
    13. h5
    13… Qg5
    14. Qf3
    14… Ng8. The horse is homesick.
    15. Bxf4
    15… Qf6
    16. Nc3
    16… Bc5
    17. Nd5
    17… Qxb2
    18. Bd6. Help yourself to the rooks.
    18… Bxg1. I shall.
    19. e5
    19… Qxa1+
    20. Ke2
    20… Na6. I begin to feel uneasy.
    21. Nxg7+
    21… Kd8
    22. Qf6+
    22… Nxf6. Oh dear.
    23. Be7 mate. I’m having this framed.

- subject: Game 24
  participants: [walter, sam]
  last_day: -2
  lines: |
    1. e4. I have also been to the library.
    1… e5
    2. Nf3
    2… Nc6
    3. Bc4
    3… Bc5
    4. b4. A small gift.
    4… Bxb4. You shouldn’t have.
    5. c3
    5… Ba5
    6. d4
    6… exd4
    7. O-O
    7… d3
    8. Qb3. How is the squid coming along?
    8… Qf6. Six arms down, four to go.
    9. e5
    9… Qg6
    10. Re1
    10… Nge7
    11. Ba3
    11… b5. Have your pawn back.
    12. Qxb5
    12… Rb8
    13. Qa4. The cat moved my queen, but I agree with her.
    13… Bb6. No outside help, Walter.
    14. Nbd2
    14… Bb7
    15. Ne4
    15… Qf5
    16. Bxd3
    16… Qh5. Will you come to the opening?
    17. Nf6+. I have had my suit cleaned.
    17… gxf6
    18. exf6
    18… Rg8. I think I’m winning?
    19. Rad1. Hold on to that feeling.
