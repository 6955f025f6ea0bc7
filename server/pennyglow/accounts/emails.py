"""Subjects and bodies of account emails."""

from pennyglow.accounts.models import EmailCodePurpose

CODE_INSTRUCTIONS = {
    EmailCodePurpose.SIGN_UP: "Type it into the app to finish creating your account.",
    EmailCodePurpose.CONSENT: (
        "By typing it into the app, you confirm that you are the parent or guardian and agree "
        "that Pennyglow may keep your children's information as the privacy notice describes."
    ),
}

EXISTING_ACCOUNT = (
    "You already have a Pennyglow account",
    "Someone tried to create a Pennyglow account with this address, but you already have one.\n\n"
    "Open the app and sign in, or choose “Forgot password?”. If it wasn’t you, there is nothing "
    "you need to do.",
)

EXISTING_FAMILY = (
    "You’re invited to a family on Pennyglow",
    "Someone invited this address to join their family on Pennyglow, but your account already "
    "belongs to a family. They have not been told that you have an account.\n\n"
    "To join them, ask for an invitation to another address. Otherwise there is nothing you "
    "need to do.",
)

PASSWORD_CHANGED = (
    "Your Pennyglow password has changed",
    "Your password was just changed, and your other devices were signed out.\n\n"
    "If it wasn’t you, open the app and choose “Forgot password?” straight away.",
)

CONSENT_CONFIRMATION = (
    "Your consent for Pennyglow",
    "Yesterday you agreed that your children may use Pennyglow.\n\n"
    "You can withdraw your consent at any time: open Settings, then Privacy and data, then "
    "Withdraw consent. Your children are signed out straight away, and you can export or delete "
    "their information on the same screen.",
)


def render_code_email(purpose: EmailCodePurpose, code: str) -> tuple[str, str]:
    return (
        f"{code} is your Pennyglow code",
        f"Your code is {code}\n\n{CODE_INSTRUCTIONS[purpose]}\n\n"
        "It works once, for 30 minutes. If you didn’t ask for it, you can ignore this email.",
    )


def render_reset_email(code: str) -> tuple[str, str]:
    """The code comes last, out of the notification preview on a phone that a child may hold."""
    return (
        "Reset your Pennyglow password",
        "Someone asked to reset the password of your Pennyglow account. If it wasn’t you, you can "
        "ignore this email, and your password stays as it is.\n\n"
        "To choose a new password, type the code below into the app. It works once, for up to 30 "
        "minutes. Keep it to yourself: anyone who has it can get into your account.\n\n"
        f"Your code is {code[:4]} {code[4:8]} {code[8:]}",
    )


def render_invitation_email(family_name: str, code: str) -> tuple[str, str]:
    return (
        "You’re invited to a family on Pennyglow",
        f"Your code is {code}\n\nYou’re invited to join “{family_name}” as a co-parent.\n\n"
        "Open Pennyglow, tap “I’m a parent”, then “I have an invitation”, and type this email "
        "address and the code. If you have started setting up a family, sign out first.\n\n"
        "The code works once, for 7 days. If you don’t know this family, ignore this email.",
    )
