# The subscription prices that the app shows. Keep them equal to the website's.
- id: monthly
  price: { amount: 9.99, currency: EUR }
- id: yearly
  price: { amount: 79.99, currency: EUR }
