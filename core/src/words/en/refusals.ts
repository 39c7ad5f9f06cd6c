export const refusals = {
  'refusal.askPractice': 'This cannot be done online just now. Contact the practice.',
  'refusal.bookedUnderOtherName':
    'This form has already booked this time, under another name and email. That booking stands. Choose another time, or cancel it first.',
  'refusal.busyPractice':
    'This practice has had unusually many online bookings today. Try again later, or contact the practice.',
  'refusal.classFull': 'This class is full.',
  'refusal.classGone': 'This class is no longer available. Choose another.',
  'refusal.formChanged': 'This form has changed since it was opened.',
  'refusal.formLinkEnded': 'This link to a form no longer works. Ask the practice for a new one.',
  'refusal.formLinkUsedUp': 'This link has been used {count} times. Ask the practice for a new one.',
  'refusal.internal': 'Something went wrong on the server. Try again.',
  'refusal.newPrice': 'The price has just changed, to {price}. Nothing is booked yet.',
  'refusal.noBooking': 'This booking does not exist.',
  'refusal.noPage': 'This page does not exist.',
  'refusal.noPractice': 'This booking page does not exist.',
  'refusal.noRoomForAnother':
    'This class has no room for another person. The place that this form booked before stands, under the name given then.',
  'refusal.notOnline': 'This service cannot be booked online.',
  'refusal.noteTooLong': 'This is too long to add to the note that you sent before. Your booking stands.',
  'refusal.onlyClassesAtOnce': 'Only classes can be booked for several dates at once.',
  'refusal.seatsPerVisitor':
    'This would make more than {cap} upcoming class places booked here from this network, perhaps by other people. Book fewer dates, use another connection, such as mobile data, or contact the practice.',
  'refusal.serviceGone': 'That service can no longer be booked online.',
  'refusal.timeGone': 'This time is no longer available. Choose another.',
  'refusal.timeTaken': 'Someone else has just taken this time. Choose another.',
  'refusal.tooLarge': 'What you send may be at most {size, number} KB.',
  'refusal.tooLateToAmend':
    'This form has been sent before, and its details can no longer be changed here. Nothing has changed. Contact the practice.',
  'refusal.tooLateToChange': 'This booking can no longer be changed here. Contact the practice.',
  'refusal.unavailable': 'The server cannot do this just now. Try again in a moment.',
  'refusal.unreadable': 'This request cannot be read.',
  'refusal.visitsPerVisitor':
    '{cap} upcoming visits have been booked here from this network, perhaps by other people. Use another connection, such as mobile data, or contact the practice.',
  'refusal.waitHours': 'Too many attempts. Try again in {hours} hours.',
  'refusal.waitMinutes': 'Too many attempts. Try again in {minutes} min.',

  'field.dates': 'Book at most {most} dates at once.',
  'field.email': 'Enter an email address.',
  'field.emailShape': 'Enter an email address like name@example.com.',
  'field.hiddenCharacter': 'This holds a hidden control character. Type it again.',
  'field.name': 'Enter your name.',
  'field.phone': 'Enter a phone number with 7 to 15 digits.',
  'field.time': 'Choose a time.',
  'field.tooLong': 'Use at most {most} characters.',
} as const;
