export const privacy = {
  title: "What Baton records",
  message: [
    "When you confirm a receipt, a handoff or a stock count, or mark a parcel as sent, Baton records your name, the time and where this phone is.",
    "It looks for your location only while such a confirmation is on screen. It never follows you in between, or in the background.",
    "Company staff see these records in each headset's history, with your damage reports and their photos. They are kept for good, on the company's own server.",
    "A borrower's contact types their name, and may also sign. Both are kept with that handoff, and go on its PDF. A signature is stored only as its shape.",
    "Staff also see each site's address, contact and phone number, as operations entered them.",
    "You can confirm without a location. A device manager then sees that the record has none.",
  ].join("\n\n"),
};
